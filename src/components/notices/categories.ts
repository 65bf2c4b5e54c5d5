import type {Schemas} from '../../api/types';
import type {Tone} from '../../theme';
import type {IconName} from '../Icon';

type Category = Schemas['NoticeCategory'];

export const CATEGORY_STYLES: Record<Category, {icon: IconName; tone: Tone}> = {
  closure: {icon: 'cancel', tone: 'error'},
  condition: {icon: 'weather-sunny', tone: 'success'},
  race: {icon: 'trophy', tone: 'warning'},
  promotion: {icon: 'tag', tone: 'primary'},
  improvement: {icon: 'shovel', tone: 'success'},
  other: {icon: 'information', tone: 'primary'},
};

export const CATEGORIES = Object.keys(CATEGORY_STYLES) as Category[];
