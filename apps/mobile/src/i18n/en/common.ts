export const common = {
  "back": "Back",
  "cancel": "Cancel",
  "close": "Close",
  "closeSheetHint": "Closes the panel",
  "clearSearch": "Clear search",
  "done": "Done",
  "save": "Save",
  "retry": "Retry",
  "loading": "Loading",
  "you": "You",
  "points_one": "{{count, number}} point",
  "points_other": "{{count, number}} points",
  "offline": "Offline. Showing your last update.",
  "needsConnection": "This needs a connection.",
  "loadFailed": "This didn’t load",
  "unavailable": "Road closed",
  "crashTitle": "Mechanical problem",
  "crashMessage": "The app hit an unexpected error. Your saved picks are safe.",
  "tabs": {
    "home": "Home",
    "races": "Races",
    "leagues": "Leagues",
    "ranking": "Ranking",
    "profile": "Profile"
  }
};

export const commonErrors = {
  "unreachable": "Can’t reach Dossard. Check your connection and try again.",
  "invalid_request": "Something you entered isn’t valid. Check it and try again.",
  "unauthenticated": "Your session has ended. Sign in again.",
  "forbidden": "You don’t have access to this.",
  "not_found": "This doesn’t exist, or has been removed.",
  "payload_too_large": "That’s too large to send.",
  "rate_limited": "Too many tries. Wait a little, then try again.",
  "internal_error": "Something went wrong on our side. Try again.",
  "service_unavailable": "Dossard is unavailable for a moment. Try again shortly."
};
