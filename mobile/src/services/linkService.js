/** Incoming and outgoing links, on the expo-linking module `linking`. */
export function createLinkService(linking) {
  let isLaunchUrlConsumed = false;

  return {
    /** Calls `handler(url)` for the link that started the app, once, and for each later link. */
    onLink(handler) {
      let isSubscribed = true;
      function handleUrl(url) {
        isLaunchUrlConsumed = true;
        handler(url);
      }
      const subscription = linking.addEventListener('url', ({ url }) => handleUrl(url));
      linking.getInitialURL().then((url) => {
        if (url && isSubscribed && !isLaunchUrlConsumed) handleUrl(url);
      });
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    /** Resolves to whether another app accepted `url`. */
    openExternalUrl: (url) =>
      linking.openURL(url).then(
        () => true,
        () => false,
      ),

    openSystemSettings: () => linking.openSettings(),
  };
}
