// The suites share one test file, because Jest loads React Native and the whole app again for each file.
import './suites/start-up';
import './suites/routes';
import './suites/training';
import './suites/reminders';
import './suites/files';
import './suites/community';
