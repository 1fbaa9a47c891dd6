const zustand = jest.requireActual("zustand");

export const createdStores = [];

function createTrackedStore(initializer) {
  const store = zustand.create(initializer);
  createdStores.push(store);
  return store;
}

/** The real zustand, except that it records each store so that tests can reset it. */
export const trackedZustand = { ...zustand, create: createTrackedStore };
