import GigListScreen from "../../screens/stack/GigListScreen";

export default [{ name: "GigList", component: GigListScreen }];
