from sheaf.adapters.mailer import Email


class ConsoleMailer:
    """Prints each email's recipient and subject, which for a sign-in email holds the code."""

    async def send_email(self, email: Email) -> None:
        print(f"Email to {email.recipient}: {email.subject}", flush=True)


class RecordingMailer:
    def __init__(self) -> None:
        self.emails: list[Email] = []

    async def send_email(self, email: Email) -> None:
        self.emails.append(email)
