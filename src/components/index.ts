export { Banner } from "./feedback/Banner";
export { ConfirmRow } from "./feedback/ConfirmRow";
export { ConfirmSheet } from "./feedback/ConfirmSheet";
export { EmptyState, ErrorState } from "./feedback/EmptyState";
export { QueryPlaceholder, QueryView, StaleDataBanner } from "./feedback/QueryView";
export { Skeleton } from "./feedback/Skeleton";
export { hideToast, showToast, ToastHost } from "./feedback/Toast";
export { useAnnouncement } from "./feedback/useAnnouncement";
export { DateField, DatePickerDialog } from "./forms/DateField";
export { DateRangeField } from "./forms/DateRangeField";
export { Field, FieldError } from "./forms/Field";
export { MoreOptions } from "./forms/MoreOptions";
export {
  FilterPill,
  MultiSelectField,
  MultiSelectSheet,
  useFilterSheet,
} from "./forms/MultiSelect";
export { OptionRow, type Option } from "./forms/OptionList";
export { PickerField } from "./forms/PickerField";
export { SelectField, SelectSheet } from "./forms/Select";
export { showServerError } from "./forms/showServerError";
export { SignKey } from "./forms/SignKey";
export { SwitchRow } from "./forms/SwitchRow";
export { FormTextField, Input, SearchField, TextField } from "./forms/TextField";
export { useSearch } from "./forms/useSearch";
export { ActionSheet, type SheetAction } from "./layout/ActionSheet";
export { AppModal } from "./layout/AppModal";
export { KeyboardAvoidingBody } from "./layout/KeyboardAvoidingBody";
export { List } from "./layout/List";
export { PagedList } from "./layout/PagedList";
export { Screen, type ScreenProps } from "./layout/Screen";
export { ScrollBody } from "./layout/ScrollBody";
export { Sheet } from "./layout/Sheet";
export { goBack } from "./navigation/Header";
export { TabBar, type Tab } from "./navigation/TabBar";
export { UnsavedChangesGuard } from "./navigation/UnsavedChangesGuard";
export { useStackOptions } from "./navigation/useStackOptions";
export { Button } from "./ui/Button";
export { Card, CardSegment, Divider, RowGroup } from "./ui/Card";
export { Chip, type ChipProps } from "./ui/Chip";
export { FigureStrip } from "./ui/FigureStrip";
export { Icon, type IconName } from "./ui/Icon";
export { IconButton } from "./ui/IconButton";
export { Avatar, IconCircle } from "./ui/IconCircle";
export { ListCard, ListRow } from "./ui/ListRow";
export { Logo } from "./ui/Logo";
export { Pill, PillGroup, PillRow } from "./ui/Pill";
export { ProgressBar } from "./ui/ProgressBar";
export { ProgressRing } from "./ui/ProgressRing";
export { PropertyRow } from "./ui/PropertyRow";
export { SectionLabel } from "./ui/SectionLabel";
export { Text } from "./ui/Text";
export { Touchable } from "./ui/Touchable";
export { ColumnChart } from "./charts/ColumnChart";
export { TrendChart, type TrendPoint } from "./charts/TrendChart";
export { DateRangeSheet } from "./forms/DateRangeSheet";
