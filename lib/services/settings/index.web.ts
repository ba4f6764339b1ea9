/** A page cannot open the browser's settings, so it says where they are. */
export const openSettings = async (): Promise<void> =>
  alert(
    "On a phone this opens Settings. In a browser, this site's permissions are behind the icon beside its address.",
  );
