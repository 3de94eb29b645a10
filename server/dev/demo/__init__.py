"""The demo company, which `dev.seed` creates through the API.

`company` creates the people, folders and documents. Any other module here adds one feature's data,
in name order: `prepare_demo_data(demo)` runs before the documents' later versions are saved, and
`add_demo_data(demo)` after.
"""
