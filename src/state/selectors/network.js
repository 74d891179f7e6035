export const selectIsOnline = state => state.network.isOnline;
