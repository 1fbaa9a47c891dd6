import InboxScreen from "../../screens/stack/InboxScreen";

export default [{ name: "Inbox", component: InboxScreen, path: "inbox", isPrivate: true }];
