export async function setBrowserLayoutDirection(direction) {
  document.documentElement.dir = direction;
}
