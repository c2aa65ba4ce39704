import type {Subject} from '../api/generated';
import type {CoverPalette} from '../theme/coverPalettes';
import type {IconName} from './Icon';

export const SUBJECT_ART: Record<Subject, CoverPalette & {icon: IconName}> = {
  archaeology: {icon: 'pillar', wall: '#6B4A1E', arch: '#EFCB8A'},
  art: {icon: 'palette', wall: '#7A2E5C', arch: '#F09AB8'},
  belief: {icon: 'candle', wall: '#542A78', arch: '#D2AAF2'},
  buildings: {icon: 'home-city', wall: '#6E3B34', arch: '#F0B4A2'},
  general: {icon: 'bank', wall: '#24408E', arch: '#A3BDF9'},
  houses: {icon: 'castle', wall: '#23553F', arch: '#A6D9A8'},
  industry: {icon: 'factory', wall: '#3C4759', arch: '#F2C287'},
  leisure: {icon: 'drama-masks', wall: '#8A2638', arch: '#FAA9A0'},
  localHistory: {icon: 'book-open-page-variant', wall: '#3B3680', arch: '#B9B2F7'},
  maritime: {icon: 'sail-boat', wall: '#14486B', arch: '#8FD0EE'},
  military: {icon: 'shield-sword', wall: '#474D24', arch: '#D3D892'},
  nature: {icon: 'leaf', wall: '#1F5A2B', arch: '#BDE88C'},
  people: {icon: 'feather', wall: '#5C2F4F', arch: '#E8BBD9'},
  railways: {icon: 'train', wall: '#73242A', arch: '#F5C08A'},
  ruralLife: {icon: 'tractor-variant', wall: '#5F5214', arch: '#F0DC7E'},
  science: {icon: 'telescope', wall: '#15585C', arch: '#8FE0D6'},
  transport: {icon: 'bus', wall: '#7A3A1C', arch: '#F5B778'},
};
