import { randomUUID } from 'node:crypto';
import { createWorkoutDocument } from '../../test/harness/documents';
import { createEmail, PASSWORD } from '../../test/harness/test-server';

/** Every request concerns the data of the owner, who has blocked the blocked member. */
export const ROLES = ['guest', 'stranger', 'blocked', 'owner', 'agent'];

const ANYONE = [200, 200, 200, 200, 200];
const ANYONE_NOT_BLOCKED = [200, 200, 404, 200, 200];
const MEMBERS = [401, 200, 200, 200, 200];
const MEMBERS_NOT_BLOCKED = [401, 200, 404, 200, 200];
const OWNER = [401, 404, 404, 200, 404];
const AGENTS = [401, 403, 403, 403, 200];

const selectNothing = () => ({});
const selectOwner = ({ owner }) => ({ id: owner.id });
const selectPhoto = ({ photo }) => ({ id: photo.id });
const selectShare = ({ shareId }) => ({ id: shareId });
const selectReportedPhoto = ({ reportedPhoto }) => ({
  targetType: 'photo',
  targetId: reportedPhoto.id,
  reason: 'spam',
});

/** Maps each route to the expected status per role, and to a function that builds a valid input from the fixture. */
export const ROUTE_ACCESS = {
  getHealth: [ANYONE, selectNothing],
  getLiveness: [ANYONE, selectNothing],
  getCatalog: [ANYONE, selectNothing],
  getCatalogVersion: [ANYONE, selectNothing],
  signUp: [ANYONE, () => ({ email: createEmail(), password: PASSWORD, displayName: 'New member' })],
  signIn: [ANYONE, ({ owner }) => ({ email: owner.email, password: PASSWORD })],
  getSignInOptions: [ANYONE, selectNothing],
  signInWithGoogle: [[401, 401, 401, 401, 401], ({ owner }) => ({ idToken: owner.token })],
  requestPasswordReset: [ANYONE, () => ({ email: createEmail() })],
  resetPassword: [
    [400, 400, 400, 400, 400],
    ({ owner }) => ({ email: owner.email, code: '00000000', password: PASSWORD }),
  ],
  requestEmailConfirmation: [MEMBERS, selectNothing],
  confirmEmail: [[401, 400, 400, 400, 400], () => ({ code: '00000000' })],
  changePassword: [MEMBERS, () => ({ currentPassword: PASSWORD, password: PASSWORD })],
  signOut: [MEMBERS, selectNothing],
  getCurrentUser: [MEMBERS, selectNothing],
  updateProfile: [OWNER, ({ uploadKey }) => ({ avatarKey: uploadKey, displayName: 'Renamed', bio: 'Bio' })],
  deleteAccount: [MEMBERS, selectNothing],
  getArchive: [MEMBERS, selectNothing],
  pushChanges: [MEMBERS, () => ({ changes: [{ document: createWorkoutDocument(), editIds: [randomUUID()] }] })],
  pullDocuments: [MEMBERS, selectNothing],
  uploadImage: [MEMBERS, selectNothing],
  getFile: [ANYONE_NOT_BLOCKED, ({ photo }) => ({ key: photo.mediaKey })],
  putPhoto: [
    OWNER,
    ({ photo }) => ({ id: photo.id, mediaKey: photo.mediaKey, caption: 'Changed', audience: 'everyone' }),
  ],
  getPhoto: [ANYONE_NOT_BLOCKED, selectPhoto],
  deletePhoto: [OWNER, selectPhoto],
  likePhoto: [MEMBERS_NOT_BLOCKED, selectPhoto],
  unlikePhoto: [MEMBERS_NOT_BLOCKED, selectPhoto],
  listComments: [ANYONE_NOT_BLOCKED, selectPhoto],
  putComment: [MEMBERS_NOT_BLOCKED, ({ photo }) => ({ id: randomUUID(), photoId: photo.id, text: 'Nice' })],
  deleteComment: [OWNER, ({ commentId }) => ({ id: commentId })],
  listTopPhotos: [ANYONE, selectNothing],
  listFollowingPhotos: [MEMBERS, selectNothing],
  listMemberPhotos: [ANYONE, selectOwner],
  getMember: [ANYONE_NOT_BLOCKED, selectOwner],
  searchMembers: [MEMBERS, () => ({ query: 'test' })],
  followMember: [[401, 200, 404, 400, 200], selectOwner],
  unfollowMember: [[401, 200, 404, 400, 200], selectOwner],
  listFollowers: [MEMBERS_NOT_BLOCKED, selectOwner],
  listFollowing: [MEMBERS, ({ stranger }) => ({ id: stranger.id })],
  blockMember: [[401, 200, 200, 400, 200], selectOwner],
  unblockMember: [MEMBERS, selectOwner],
  listBlockedMembers: [MEMBERS, selectNothing],
  shareLocation: [MEMBERS, () => ({ geohash: 'u33db' })],
  stopSharingLocation: [MEMBERS, selectNothing],
  listNearbyMembers: [MEMBERS, () => ({ geohash: 'u33db' })],
  listWorldMembers: [MEMBERS, selectNothing],
  listActivity: [MEMBERS, selectNothing],
  markActivityRead: [MEMBERS, () => ({ until: new Date().toISOString() })],
  getUnread: [MEMBERS, selectNothing],
  getSharePage: [ANYONE, selectShare],
  cheerShare: [ANYONE, selectShare],
  getShareCard: [ANYONE, selectShare],
  getTermsPage: [ANYONE, selectNothing],
  getPrivacyPage: [ANYONE, selectNothing],
  getContactPage: [ANYONE, selectNothing],
  getDeletionPage: [ANYONE, selectNothing],
  submitDeletionForm: [ANYONE, () => ({ email: createEmail() })],
  getSupportConversation: [MEMBERS, selectNothing],
  putSupportMessage: [OWNER, ({ uploadKey }) => ({ id: randomUUID(), text: 'Help', attachmentKey: uploadKey })],
  createReport: [
    [401, 200, 404, 400, 200],
    ({ photo }) => ({ targetType: 'photo', targetId: photo.id, reason: 'spam' }),
  ],
  listThreads: [AGENTS, selectNothing],
  getThreadConversation: [AGENTS, selectOwner],
  putReply: [
    AGENTS,
    ({ owner, messageId }) => ({ id: randomUUID(), threadId: owner.id, text: 'Hello', lastSeenMessageId: messageId }),
  ],
  closeThread: [AGENTS, ({ owner, messageId }) => ({ id: owner.id, lastSeenMessageId: messageId })],
  listCases: [AGENTS, selectNothing],
  hideItem: [AGENTS, ({ photo }) => ({ targetType: 'photo', targetId: photo.id })],
  removeItem: [AGENTS, selectReportedPhoto],
  restoreItem: [AGENTS, selectReportedPhoto],
  listModeratedMembers: [AGENTS, () => ({ query: 'test' })],
  getModeratedMember: [AGENTS, selectOwner],
  suspendMember: [AGENTS, ({ owner }) => ({ id: owner.id, reason: 'abuse' })],
  reinstateMember: [AGENTS, selectOwner],
  listAgentActions: [AGENTS, selectNothing],
};

const OWNER_FILE = [404, 404, 404, 200, 404];
const OWNER_AND_AGENT_FILE = [404, 404, 404, 200, 200];

/** Maps each kind of stored file to the expected status per role, and to a function that returns its key. */
export const FILE_ACCESS = {
  unattached: [OWNER_FILE, ({ uploadKey }) => uploadKey],
  'photo for everyone': [ANYONE_NOT_BLOCKED, ({ photo }) => photo.mediaKey],
  'photo that is private': [OWNER_FILE, ({ privatePhoto }) => privatePhoto.mediaKey],
  'photo that was reported and then made private': [
    OWNER_AND_AGENT_FILE,
    ({ reportedPhoto }) => reportedPhoto.mediaKey,
  ],
  'photo that is hidden': [
    OWNER_AND_AGENT_FILE,
    ({ agent, photo }) =>
      agent.callApi('hideItem', { targetType: 'photo', targetId: photo.id }).then(() => photo.mediaKey),
  ],
  avatar: [
    ANYONE_NOT_BLOCKED,
    ({ owner, uploadKey }) => owner.callApi('updateProfile', { avatarKey: uploadKey }).then(() => uploadKey),
  ],
  'support screenshot': [
    OWNER_AND_AGENT_FILE,
    ({ owner, uploadKey }) => owner.askSupport('Look', uploadKey).then(() => uploadKey),
  ],
  'discarded with its photo': [
    [404, 404, 404, 404, 404],
    ({ owner, photo }) => owner.callApi('deletePhoto', photo).then(() => photo.mediaKey),
  ],
};
