"""A loopback proxy that simulates outages of the server behind it."""

import select
import socket
import threading
from contextlib import suppress


class TcpProxy:
    def __init__(self, connect_upstream):
        self.connect_upstream = connect_upstream
        self.port = 0
        self.stop_event = threading.Event()
        self.threads = []

    def start(self, *, is_responsive=True):
        """Listen on the same port as before. An unresponsive proxy never accepts."""
        self.listener = socket.create_server(("127.0.0.1", self.port))
        self.port = self.listener.getsockname()[1]
        self.stop_event.clear()
        if is_responsive:
            self.start_thread(self.accept_connections)

    def stop(self):
        """Close every connection and refuse new ones."""
        self.stop_event.set()
        while self.threads:
            self.threads.pop(0).join()
        self.listener.close()

    def start_thread(self, target, *arguments):
        thread = threading.Thread(target=target, args=arguments)
        thread.start()
        self.threads.append(thread)

    def iterate_readable(self, *sockets):
        while not self.stop_event.is_set():
            yield from select.select(sockets, [], [], 0.05)[0]

    def accept_connections(self):
        for listener in self.iterate_readable(self.listener):
            self.start_thread(self.relay_connection, listener.accept()[0])

    def relay_connection(self, client):
        with client, self.connect_upstream() as upstream, suppress(ConnectionError):
            for source in self.iterate_readable(client, upstream):
                if not (data := source.recv(65536)):
                    return
                (upstream if source is client else client).sendall(data)
