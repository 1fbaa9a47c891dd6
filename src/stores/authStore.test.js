import { clearRefusedToken, useAuthStore } from "./authStore";
import { useToastStore } from "./toastStore";

test("a refused token signs the user out with a message", () => {
  useAuthStore.setState({ token: "expired-token" });

  clearRefusedToken();

  expect(useAuthStore.getState().token).toBeNull();
  expect(useToastStore.getState().toast.message).toMatch(/signed out/);
});

test("a guest's refused request shows no sign-out message", () => {
  clearRefusedToken();

  expect(useToastStore.getState().toast).toBeNull();
});
