// jest-expo builds this native module from the in-memory file system that the package ships.
import fileSystemModule from "../../../node_modules/expo-file-system/src/ExpoFileSystem";

export { fileSystemModule };

beforeEach(() => fileSystemModule.__resetMockFileSystem());
