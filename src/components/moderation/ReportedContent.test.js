import { NavigationContainer } from "@react-navigation/native";
import { render, screen } from "@testing-library/react-native";
import ReportedContent from "./ReportedContent";

test.each([false, true])("only a hidden band has no link (isHidden=%s)", (isHidden) => {
  const band = { id: "band-id", styles: ["rock"], isHidden };
  const report = { targetType: "band", contentTitle: "Night Ferry", contentText: "", band };

  render(<ReportedContent report={report} />, { wrapper: NavigationContainer });

  expect(screen.getByRole("button", { disabled: isHidden })).toBeOnTheScreen();
});
