"""Restricts what a program can read and connect to, with Linux's Landlock.

LibreOffice follows some links whatever its settings are, such as those inside an SVG image.
See https://docs.kernel.org/userspace-api/landlock.html for the structures below.
"""

import ctypes
import os
import struct
import sys
from collections.abc import Iterable
from pathlib import Path

CREATE_RULESET, ADD_RULE, RESTRICT_SELF = 444, 445, 446
CREATE_RULESET_VERSION = 1
RULE_PATH_BENEATH = 1
ACCESS_FS_READ_FILE = 1 << 2
ACCESS_NET_CONNECT_TCP = 1 << 1
FIRST_NETWORK_ABI_VERSION = 4
PR_SET_NO_NEW_PRIVS = 38

libc = ctypes.CDLL(None, use_errno=True)


def get_abi_version() -> int:
    """Returns 0 where Landlock is unavailable."""
    if sys.platform != "linux":
        return 0
    return max(0, int(libc.syscall(CREATE_RULESET, None, 0, CREATE_RULESET_VERSION)))


def check_result(result: int) -> int:
    if result < 0:
        raise OSError(ctypes.get_errno(), "Landlock system call failed")
    return result


def restrict_process(readable_directories: Iterable[Path]) -> None:
    """Denies this process and its children TCP connections, and files in other directories."""
    abi_version = get_abi_version()
    if abi_version == 0:
        return
    network_access = ACCESS_NET_CONNECT_TCP if abi_version >= FIRST_NETWORK_ABI_VERSION else 0
    attributes = struct.pack("=QQ", ACCESS_FS_READ_FILE, network_access)
    ruleset = check_result(libc.syscall(CREATE_RULESET, attributes, len(attributes), 0))
    for directory in filter(os.path.isdir, readable_directories):
        descriptor = os.open(directory, os.O_RDONLY)
        rule = struct.pack("=Qi", ACCESS_FS_READ_FILE, descriptor)
        check_result(libc.syscall(ADD_RULE, ruleset, RULE_PATH_BENEATH, rule, 0))
        os.close(descriptor)
    check_result(libc.prctl(PR_SET_NO_NEW_PRIVS, 1, 0, 0, 0))
    check_result(libc.syscall(RESTRICT_SELF, ruleset, 0))
    os.close(ruleset)
