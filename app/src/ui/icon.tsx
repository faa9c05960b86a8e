// Imported one by one, because Metro would otherwise bundle the whole icon set.
import ArrowLeftRight from '@lucide/icons/icons/arrow-left-right';
import AudioLines from '@lucide/icons/icons/audio-lines';
import Bell from '@lucide/icons/icons/bell';
import Calculator from '@lucide/icons/icons/calculator';
import Calendar from '@lucide/icons/icons/calendar';
import Camera from '@lucide/icons/icons/camera';
import ChartLine from '@lucide/icons/icons/chart-line';
import Check from '@lucide/icons/icons/check';
import ChevronDown from '@lucide/icons/icons/chevron-down';
import ChevronLeft from '@lucide/icons/icons/chevron-left';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import ChevronUp from '@lucide/icons/icons/chevron-up';
import CircleCheck from '@lucide/icons/icons/circle-check';
import ClipboardList from '@lucide/icons/icons/clipboard-list';
import Copy from '@lucide/icons/icons/copy';
import Download from '@lucide/icons/icons/download';
import Dumbbell from '@lucide/icons/icons/dumbbell';
import Ellipsis from '@lucide/icons/icons/ellipsis';
import Eye from '@lucide/icons/icons/eye';
import EyeOff from '@lucide/icons/icons/eye-off';
import Flame from '@lucide/icons/icons/flame';
import GripVertical from '@lucide/icons/icons/grip-vertical';
import Heart from '@lucide/icons/icons/heart';
import Image from '@lucide/icons/icons/image';
import Info from '@lucide/icons/icons/info';
import Link2 from '@lucide/icons/icons/link-2';
import List from '@lucide/icons/icons/list';
import Lock from '@lucide/icons/icons/lock';
import MapPin from '@lucide/icons/icons/map-pin';
import Maximize from '@lucide/icons/icons/maximize';
import MessageCircle from '@lucide/icons/icons/message-circle';
import PartyPopper from '@lucide/icons/icons/party-popper';
import Pause from '@lucide/icons/icons/pause';
import Pencil from '@lucide/icons/icons/pencil';
import Play from '@lucide/icons/icons/play';
import Plus from '@lucide/icons/icons/plus';
import Search from '@lucide/icons/icons/search';
import Send from '@lucide/icons/icons/send';
import Share2 from '@lucide/icons/icons/share-2';
import SkipForward from '@lucide/icons/icons/skip-forward';
import Square from '@lucide/icons/icons/square';
import Timer from '@lucide/icons/icons/timer';
import Trash from '@lucide/icons/icons/trash';
import TrendingUp from '@lucide/icons/icons/trending-up';
import User from '@lucide/icons/icons/user';
import Users from '@lucide/icons/icons/users';
import Volume2 from '@lucide/icons/icons/volume-2';
import VolumeX from '@lucide/icons/icons/volume-x';
import WifiOff from '@lucide/icons/icons/wifi-off';
import X from '@lucide/icons/icons/x';
import type { ReactNode } from 'react';
import { IconShape } from './graphics';
import { useColors, type ColorName } from './theme';

const ICONS = {
  activity: Bell,
  add: Plus,
  back: ChevronLeft,
  calculator: Calculator,
  calendar: Calendar,
  camera: Camera,
  chart: ChartLine,
  check: Check,
  cheer: PartyPopper,
  close: X,
  comment: MessageCircle,
  community: Users,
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
  history: List,
  image: Image,
  info: Info,
  like: Heart,
  location: MapPin,
  more: Ellipsis,
  offline: WifiOff,
  pause: Pause,
  play: Play,
  private: Lock,
  profile: User,
  search: Search,
  send: Send,
  share: Share2,
  show: Eye,
  skip: SkipForward,
  soundOff: VolumeX,
  soundOn: Volume2,
  stop: Square,
  streak: Flame,
  suggestion: TrendingUp,
  superset: Link2,
  swap: ArrowLeftRight,
  timer: Timer,
  up: ChevronUp,
  voice: AudioLines,
  workouts: ClipboardList,
};
export type IconName = keyof typeof ICONS;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ name, color = 'text', size = 22, isFilled = false }: IconProps): ReactNode {
  return <IconShape icon={ICONS[name]} color={useColors()[color]} size={size} isFilled={isFilled} />;
}
