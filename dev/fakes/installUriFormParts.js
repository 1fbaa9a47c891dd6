/** Makes a standard FormData accept React Native's `{uri, name}` parts, as `getBlob(uri)`. */
export default function installUriFormParts(getBlob) {
  const appendPart = FormData.prototype.append;
  FormData.prototype.append = function append(fieldName, ...args) {
    const [value] = args;
    const partArgs = value?.uri ? [getBlob(value.uri), value.name] : args;
    appendPart.call(this, fieldName, ...partArgs);
  };
}
