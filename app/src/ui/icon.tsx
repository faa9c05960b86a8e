// Imported one by one, because Metro would otherwise bundle the whole icon set.
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flame from 'lucide-react-native/icons/flame';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Maximize from 'lucide-react-native/icons/maximize';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useColors, type ColorName } from './theme';

const ICONS = {
  add: Plus,
  back: ChevronLeft,
  calendar: Calendar,
  check: Check,
  close: X,
  copy: Copy,
  delete: Trash,
  down: ChevronDown,
  download: Download,
  downloaded: CircleCheck,
  drag: GripVertical,
  edit: Pencil,
  exercises: Dumbbell,
  forward: ChevronRight,
  fullscreen: Maximize,
  hide: EyeOff,
  offline: WifiOff,
  pause: Pause,
  play: Play,
  profile: User,
  search: Search,
  show: Eye,
  skip: SkipForward,
  soundOff: VolumeX,
  soundOn: Volume2,
  stop: Square,
  streak: Flame,
  up: ChevronUp,
  voice: AudioLines,
  warning: TriangleAlert,
  workouts: ClipboardList,
};
export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'text', size = 22 }: IconProps): ReactNode {
  const Component = ICONS[name];
  return <Component aria-hidden color={useColors()[color]} size={size} />;
}
