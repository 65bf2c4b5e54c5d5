"""Sockets that listen before their server starts: no port race, and early requests wait."""

import socket


def open_listening_socket():
    return socket.create_server(("127.0.0.1", 0))


def get_socket_url(listening_socket):
    host, port = listening_socket.getsockname()
    return f"http://{host}:{port}"
