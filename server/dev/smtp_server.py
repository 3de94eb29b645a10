"""A minimal SMTP server on loopback, for the tests and benchmarks that send real mail."""

import asyncio
from email import message_from_bytes, policy
from email.message import EmailMessage


class LoopbackSmtpServer:
    def __init__(self) -> None:
        self.messages: list[EmailMessage] = []
        self.port = 0

    @property
    def url(self) -> str:
        return f"smtp://127.0.0.1:{self.port}"

    async def start_listening(self) -> None:
        """After `stop_listening`, this listens on the same port again."""
        self._server = await asyncio.start_server(self._serve_client, "127.0.0.1", self.port)
        self.port = self._server.sockets[0].getsockname()[1]

    async def stop_listening(self) -> None:
        self._server.close()
        await self._server.wait_closed()

    async def _serve_client(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        writer.write(b"220 loopback\r\n")
        while command := (await reader.readline())[:4].upper():
            if command == b"DATA":
                writer.write(b"354 continue\r\n")
                lines = []
                while (line := await reader.readline()) not in (b".\r\n", b""):
                    lines.append(line.removeprefix(b"."))
                self.messages.append(message_from_bytes(b"".join(lines), policy=policy.default))
            writer.write(b"221 bye\r\n" if command == b"QUIT" else b"250 ok\r\n")
        writer.close()
