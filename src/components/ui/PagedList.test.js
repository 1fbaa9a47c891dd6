import { fireEvent, render, screen } from "@testing-library/react-native";
import { RefreshControl, Text } from "react-native";
import createProviders from "../../../tests/support/createProviders";
import { pressButton } from "../../../tests/support/interactions";
import usePagedQuery from "../../hooks/usePagedQuery";
import PagedList from "./PagedList";

const fetchPage = jest.fn();

function NameList() {
  const query = usePagedQuery({ queryKey: ["names"], fetchPage });
  return <PagedList query={query} renderItem={({ item }) => <Text>{item.id}</Text>} />;
}

function renderList(firstPage) {
  fetchPage.mockResolvedValueOnce(firstPage);
  render(<NameList />, { wrapper: createProviders() });
}

const buildPage = (id, nextCursor = null) => ({ items: [{ id }], nextCursor });

beforeEach(() => fetchPage.mockReset().mockResolvedValue(buildPage("Second")));

test("reaching the end loads the next page", async () => {
  renderList(buildPage("First", "page-2"));

  expect(await screen.findByText("Second")).toBeOnTheScreen();
  expect(fetchPage).toHaveBeenLastCalledWith("page-2");
});

test("a failed page can be retried", async () => {
  renderList(buildPage("First", "page-2"));
  fetchPage.mockRejectedValueOnce(new Error("Server unreachable"));

  await pressButton("Couldn't load more. Try again");

  expect(await screen.findByText("Second")).toBeOnTheScreen();
});

test("a pull replaces the rows", async () => {
  renderList(buildPage("First"));
  await screen.findByText("First");

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  expect(await screen.findByText("Second")).toBeOnTheScreen();
  expect(screen.queryByText("First")).not.toBeOnTheScreen();
});
