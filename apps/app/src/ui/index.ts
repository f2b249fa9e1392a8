export { Badge, CountBadge } from './basics/badge.tsx';
export { Button, type ButtonProps, IconButton } from './basics/button.tsx';
export { Chip } from './basics/chip.tsx';
export { Figure } from './basics/figure.tsx';
export { Icon, type IconGlyph } from './basics/icon.tsx';
export { IconDisc } from './basics/icon-disc.tsx';
export { Tabs } from './basics/tabs.tsx';
export { Text, type TextProps } from './basics/text.tsx';
export { Touchable } from './basics/touchable.tsx';
export type { ChartPoint } from './charts/chart-props.ts';
export { BarChart, LineChart } from './charts/charts.tsx';
export { counted } from './counts.ts';
export { type DateStyle, formatAge, formatInstant, formatWallClock, wallClockOf } from './dates.ts';
export {
  FormCheckboxRow,
  FormChipGroup,
  FormDateField,
  FormNumberField,
  FormSegmentedControl,
  FormSelect,
  FormSwitchRow,
  FormTextField,
  FormTimeField,
} from './forms/bound-fields.tsx';
export { ChipGroup, type Option, RadioList, SegmentedControl } from './forms/choices.tsx';
export { DateField, TimeField } from './forms/clock-fields.tsx';
export { Field, FieldNote, type FieldProps } from './forms/field.tsx';
export { PickerField } from './forms/picker-field.tsx';
export { Select } from './forms/select.tsx';
export { NumberField, SearchField, TextField } from './forms/text-field.tsx';
export { CheckboxRow, CheckMark, SwitchRow } from './forms/toggles.tsx';
export { useSubmit } from './forms/use-submit.tsx';
export { Card } from './layout/card.tsx';
export { ChipBar } from './layout/chip-bar.tsx';
export { ListCell } from './layout/list-cell';
export { ListGroup, ListRow } from './layout/list-row.tsx';
export { LongList } from './layout/long-list.tsx';
export { PagedList } from './layout/paged-list.tsx';
export { Screen } from './layout/screen.tsx';
export { ScreenPlaceContext } from './layout/screen-context.ts';
export { Disclosure, Section } from './layout/section.tsx';
export { SplitView } from './layout/split-view.tsx';
export { Column, Divider, Row } from './layout/stack.tsx';
export { useIsWide } from './layout/use-is-wide.ts';
export { WaterBand } from './layout/water-band.tsx';
export { Menu, type MenuItem } from './overlays/menu.tsx';
export { OverlayHost } from './overlays/overlay-host.tsx';
export { confirm, confirmDiscard, toast } from './overlays/overlay-store.ts';
export { shareWithToast } from './overlays/share-with-toast.ts';
export { Sheet } from './overlays/sheet.tsx';
export { Avatar } from './pictures/avatar.tsx';
export { Logo } from './pictures/logo.tsx';
export { Seascape } from './pictures/seascape.tsx';
export { Banner } from './states/banner.tsx';
export { EmptyState } from './states/empty-state.tsx';
export { ErrorState, errorMessage, isMissing } from './states/error-state.tsx';
export { OFFLINE_MESSAGE } from './states/offline-notice.tsx';
export { ProgressBar } from './states/progress-bar.tsx';
export { QueryView } from './states/query-view.tsx';
export { Skeleton, SkeletonRows } from './states/skeleton.tsx';
export { useAnnouncement } from './states/use-announcement.ts';
export { fontFiles } from './theme/font-files.ts';
export { makeStyles, OnWater, SystemTheme, type Theme, useTheme } from './theme/theme.tsx';
export {
  type ColorName,
  cardGrounds,
  fonts,
  radius,
  space,
  TARGET_SIZE,
  type Tone,
  typeScale,
  water,
} from './theme/tokens.ts';
export { useReducedMotion } from './theme/use-reduced-motion.ts';
