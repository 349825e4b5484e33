import { fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { switchLanguage } from "@/lib/i18n";
import { TimeField } from "../TimeField";

function ClosingTime({ onDone }) {
  const [text, setText] = useState("17:00");
  return <TimeField closing text={text} onChange={setText} onDone={onDone} />;
}

test("only a finished, readable time is reported, and a wrong one is named on leaving", () => {
  switchLanguage("en");
  const onDone = jest.fn();
  render(<ClosingTime onDone={onDone} />);
  const field = screen.getByTestId("time");
  for (const typed of ["2", "27", "27:15"]) fireEvent.changeText(field, typed);
  fireEvent(field, "blur");
  expect(screen.getByText("Hours run from 0 to 23.")).toBeTruthy();
  fireEvent.changeText(field, "24:00");
  expect(onDone).not.toHaveBeenCalled();
  fireEvent(field, "submitEditing");
  expect(onDone.mock.calls).toEqual([["00:00"]]);
});
