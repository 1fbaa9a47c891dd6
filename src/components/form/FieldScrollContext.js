import { createContext } from "react";

/** Provides a function that scrolls the form to a field's view. A FormSheet has none. */
export default createContext(null);
