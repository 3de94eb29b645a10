"""JSON routes. The application includes the `router` of every module in this package."""
