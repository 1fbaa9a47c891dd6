import { render } from "@testing-library/react-native";
import Artwork from "./Artwork";

function renderPoster(seed) {
  return JSON.stringify(render(<Artwork seed={seed} styleId="jazz" />).toJSON());
}

test("a band always gets the same poster", () => {
  expect(renderPoster("band-1")).toBe(renderPoster("band-1"));
});

test("bands of one style get different posters", () => {
  const posters = Array.from({ length: 20 }, (_, index) => renderPoster(`band-${index}`));

  expect(new Set(posters).size).toBe(20);
});
