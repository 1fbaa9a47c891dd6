import { QueryClientProvider } from "@tanstack/react-query";
import { AdapterContext } from "../../src/adapters/AdapterContext";
import queryClient from "../../src/lib/queryClient";

/** Returns the `wrapper` for a hook or a component that is rendered without the app. */
export default function createProviders(adapters = {}) {
  return function Providers({ children }) {
    return (
      <AdapterContext value={adapters}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </AdapterContext>
    );
  };
}
