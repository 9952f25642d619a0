import Activity from 'lucide-react-native/icons/activity';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import Scale from 'lucide-react-native/icons/scale';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Undo2 from 'lucide-react-native/icons/undo-2';

/** The `{ icon, tone }` of each kind of note and takeaway. */
export const NOTE_ICONS = {
  mainDriver: { icon: Crosshair, tone: 'accent' },
  minorDriver: { icon: Crosshair, tone: 'accent' },
  offset: { icon: ArrowDownUp, tone: 'accent' },
  split: { icon: ShoppingCart, tone: 'accent' },
  againstTrend: { icon: ArrowDownUp, tone: 'accent' },
  broadBased: { icon: LayoutGrid, tone: 'accent' },
  normalVariation: { icon: Scale, tone: 'neutral' },
  insufficientData: { icon: Hourglass, tone: 'neutral' },
  noDimensions: { icon: LayoutGrid, tone: 'neutral' },
  tradingDays: { icon: CalendarDays, tone: 'accent' },
  order: { icon: Package, tone: 'accent' },
  day: { icon: CalendarSearch, tone: 'accent' },
  unusualPrior: { icon: Undo2, tone: 'accent' },
  unusual: { icon: Activity, tone: 'ai' },
  usual: { icon: Activity, tone: 'neutral' },
};
