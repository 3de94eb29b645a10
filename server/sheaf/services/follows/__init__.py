"""Follow rules: their targets, their progress lines, and the changes that members make."""
