// Hermes has all that the app needs.
