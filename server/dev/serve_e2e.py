"""Serves a throwaway deployment for Playwright until standard input closes.

Prints the deployment's environment as one line of JSON, and appends each email that its SMTP
server receives to the JSON Lines file named by the first argument.
"""

import asyncio
import json
import os
import sys
from email.message import EmailMessage

from dev.deployment import open_deployment

POLL_INTERVAL_SECONDS = 0.05


async def main(mail_path: str) -> None:
    os.environ["SIGN_IN_REQUESTS_PER_IP_PER_HOUR"] = "100000"
    async with open_deployment(worker_count=1, application="dev.cors_main:app") as deployment:
        print(json.dumps(deployment.environment), flush=True)
        input_closed = asyncio.create_task(asyncio.to_thread(sys.stdin.read))
        messages = deployment.smtp_server.messages
        while not input_closed.done():
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            while messages:
                append_email(mail_path, messages.pop(0))


def append_email(mail_path: str, message: EmailMessage) -> None:
    email = {
        "recipient": message["To"],
        "subject": message["Subject"],
        "text": message.get_body(("plain",)).get_content(),
        "html": message.get_body(("html",)).get_content(),
    }
    with open(mail_path, "a", encoding="utf-8") as mail_file:
        mail_file.write(json.dumps(email) + "\n")


if __name__ == "__main__":
    asyncio.run(main(sys.argv[1]))
