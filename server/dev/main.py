"""The development API entry point, which prints emails to the console."""

from dev.cors import allow_any_origin
from dev.environment import create_dev_runtime
from sheaf.application import create_app

app = allow_any_origin(create_app(create_dev_runtime()))
