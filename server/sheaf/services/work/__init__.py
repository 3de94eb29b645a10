"""Templates, their runs, and the work records that runs add up to."""
