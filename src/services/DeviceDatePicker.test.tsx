import DateTimePicker from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";

import { type DatePickerProps, DeviceDatePicker } from "./DeviceDatePicker";

jest.mock("@react-native-community/datetimepicker", () => jest.fn(() => null));

const INITIAL_DATE = new Date(2027, 0, 11);
const LATER_DATE = new Date(2027, 0, 20);

afterEach(() => jest.restoreAllMocks());

function renderPicker(platform: "ios" | "android", props?: Partial<DatePickerProps>) {
  jest.replaceProperty(Platform, "OS", platform);
  const onConfirm = jest.fn();
  render(
    <DeviceDatePicker
      mode="date"
      initialValue={INITIAL_DATE}
      colorScheme="light"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      renderSheet={(picker, confirmValue) => (
        <>
          {picker}
          <Text onPress={confirmValue}>Done</Text>
        </>
      )}
      {...props}
    />
  );
  return onConfirm;
}

function selectDate(date: Date) {
  act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, date));
}

test("Android confirms the date that its dialog returns", () => {
  const onConfirm = renderPicker("android");

  selectDate(LATER_DATE);

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});

test("iOS confirms the selected date on Done", () => {
  const onConfirm = renderPicker("ios");
  selectDate(LATER_DATE);

  fireEvent.press(screen.getByText("Done"));

  expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
});

test("iOS confirms minimumDate when initialValue is before it", () => {
  const onConfirm = renderPicker("ios", { minimumDate: LATER_DATE });

  fireEvent.press(screen.getByText("Done"));

  expect(onConfirm).toHaveBeenCalledWith(LATER_DATE);
});
