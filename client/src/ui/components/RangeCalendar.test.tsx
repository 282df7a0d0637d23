import { render, screen, userEvent } from "@testing-library/react-native";
import { useState } from "react";
import { RangeCalendar } from "./RangeCalendar";

const labels = {
  monthNames: "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" "),
  weekdayNames: "Mon Tue Wed Thu Fri Sat Sun".split(" "),
  previousMonth: "Previous month",
  nextMonth: "Next month",
  marked: "has events",
};

function StayCalendar({ onChange = jest.fn() }) {
  const [range, setRange] = useState({});
  return (
    <RangeCalendar
      value={range}
      onChange={nextRange => {
        setRange(nextRange);
        onChange(nextRange);
      }}
      today="2027-12-10"
      minDate="2027-12-10"
      maxDate="2028-01-20"
      markedDates={["2027-12-25"]}
      labels={labels}
    />
  );
}

async function pressButtons(...names: string[]) {
  for (const name of names) await userEvent.press(screen.getByRole("button", { name }));
}

test("two taps select a range across the new year", async () => {
  const onChange = jest.fn();
  render(<StayCalendar onChange={onChange} />);

  await pressButtons("30 Dec 2027", "Next month", "1 Jan 2028");

  expect(onChange).toHaveBeenLastCalledWith({ startDate: "2027-12-30", endDate: "2028-01-01" });
});

test("every day of the range is selected", async () => {
  render(<StayCalendar />);

  await pressButtons("12 Dec 2027", "14 Dec 2027");

  expect(screen.getAllByRole("button", { selected: true })).toHaveLength(3);
  expect(screen.getByRole("button", { name: "13 Dec 2027" })).toBeSelected();
});

test("a second tap on the start date selects a one-day range", async () => {
  const onChange = jest.fn();
  render(<StayCalendar onChange={onChange} />);

  await pressButtons("12 Dec 2027", "12 Dec 2027");

  expect(onChange).toHaveBeenLastCalledWith({ startDate: "2027-12-12", endDate: "2027-12-12" });
});

test.each([
  { position: "before the start date", earlierTaps: ["20 Dec 2027"] },
  { position: "after a complete range", earlierTaps: ["12 Dec 2027", "14 Dec 2027"] },
])("a tap $position starts a new range", async ({ earlierTaps }) => {
  const onChange = jest.fn();
  render(<StayCalendar onChange={onChange} />);

  await pressButtons(...earlierTaps, "16 Dec 2027");

  expect(onChange).toHaveBeenLastCalledWith({ startDate: "2027-12-16" });
});

test("days and months before minDate are disabled", () => {
  render(<StayCalendar />);

  expect(screen.getByRole("button", { name: "10 Dec 2027" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "9 Dec 2027" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Previous month" })).toBeDisabled();
});

test("days and months after maxDate are disabled", async () => {
  render(<StayCalendar />);

  await pressButtons("Next month");

  expect(screen.getByRole("button", { name: "20 Jan 2028" })).toBeEnabled();
  expect(screen.getByRole("button", { name: "21 Jan 2028" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Next month" })).toBeDisabled();
});

test("a marked day's label says what its dot means", () => {
  render(<StayCalendar />);

  expect(screen.getByRole("button", { name: "25 Dec 2027, has events" })).toBeOnTheScreen();
});
