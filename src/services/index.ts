export { ServicesContext, useIsOnline, useServices } from "./context";
export type { DatePickerProps } from "./DeviceDatePicker";
export type { PickedDocument } from "./documentPicker";
export type { Services } from "./services";
