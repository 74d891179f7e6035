export const selectStarredVerbs = state => state.verbs.starredVerbs;
