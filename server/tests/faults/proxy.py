"""A TCP proxy on loopback, which causes an outage for one test without stopping the service."""

import asyncio
from contextlib import asynccontextmanager, suppress

from sqlalchemy import make_url

BUFFER_SIZE = 65536


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(BUFFER_SIZE):
            writer.write(data)
            await writer.drain()
    writer.close()


class LoopbackProxy:
    def __init__(self, target_host, target_port):
        self.url = None
        self._target = (target_host, target_port)
        self._client_writers = set()
        self._is_enabled = True

    def drop_connections(self):
        for writer in self._client_writers:
            writer.transport.abort()

    def disable(self):
        """Drop the open connections, and each new one until `enable` is called."""
        self._is_enabled = False
        self.drop_connections()

    def enable(self):
        self._is_enabled = True

    async def forward_connection(self, client_reader, client_writer):
        if not self._is_enabled:
            client_writer.transport.abort()
            return
        self._client_writers.add(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )
        self._client_writers.discard(client_writer)


@asynccontextmanager
async def run_proxy(target_url, default_port):
    """Yield a proxy whose `url` is `target_url` with the proxy's address."""
    url = make_url(target_url)
    proxy = LoopbackProxy(url.host, url.port or default_port)
    async with await asyncio.start_server(proxy.forward_connection, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        proxy.url = url.set(host=host, port=port).render_as_string(hide_password=False)
        yield proxy
        proxy.disable()
