"""The demo company.

`company` creates the people, folders and documents. Then the `add_demo_data(demo)` function of
every module in this package runs, in name order, and adds one feature's data.
"""
