/** Incoming and outgoing links, on the expo-linking module `linking`. */
export function createLinkService(linking) {
  return {
    /**
     * Calls `handler(url)` for the link that started the app and for each later link. Each subscription asks for the
     * launch link, since Android can start a new activity, with a new link, in a JavaScript runtime that is still alive.
     */
    onLink(handler) {
      let isLaunchUrlObsolete = false;
      const subscription = linking.addEventListener('url', ({ url }) => {
        isLaunchUrlObsolete = true;
        handler(url);
      });
      linking.getInitialURL().then((url) => {
        if (url && !isLaunchUrlObsolete) handler(url);
      });
      return () => {
        isLaunchUrlObsolete = true;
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
