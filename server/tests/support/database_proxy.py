import select
import socket
from contextlib import suppress
from socketserver import ThreadingTCPServer
from threading import Event, Thread

from dev.processes import HOST, POLL_INTERVAL_SECONDS

BUFFER_BYTE_COUNT = 65536


def connect_to_postgresql(host, port):
    if not host.startswith("/"):
        return socket.create_connection((host, port))
    connection = socket.socket(socket.AF_UNIX)
    connection.connect(f"{host}/.s.PGSQL.{port}")
    return connection


class DatabaseProxy(ThreadingTCPServer):
    """Forwards a loopback port to the server of `engine`. To a client, `stop` is a shutdown."""

    allow_reuse_address = True

    def __init__(self, engine, port=0):
        super().__init__((HOST, port), None)
        with engine.connect() as connection:
            info = connection.connection.driver_connection.info
            self._upstream_address = info.host, info.port
        self.port = self.server_address[1]
        url = engine.url.difference_update_query(["host", "port"]).set(host=HOST, port=self.port)
        self.database_url = url.render_as_string(hide_password=False)
        self._is_stopped = Event()
        Thread(target=self.serve_forever, args=(POLL_INTERVAL_SECONDS,)).start()

    def finish_request(self, request, client_address):
        with connect_to_postgresql(*self._upstream_address) as upstream, suppress(ConnectionError):
            peers = {request: upstream, upstream: request}
            while not self._is_stopped.is_set():
                for source in select.select(peers, [], [], POLL_INTERVAL_SECONDS)[0]:
                    if not (data := source.recv(BUFFER_BYTE_COUNT)):
                        return
                    peers[source].sendall(data)

    def stop(self):
        """Close the port and every forwarded connection."""
        self._is_stopped.set()
        self.shutdown()
        self.server_close()
