import json
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler, HTTPServer
from threading import Thread


@dataclass
class RecordedRequest:
    route: str
    bearer_token: str
    body: str


class StoreServer(HTTPServer):
    """A loopback server. `responses` maps "METHOD /path" to a status and a JSON body."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        self.requests = []

    def __enter__(self):
        Thread(target=self.serve_forever, args=(0.01,)).start()
        return self

    def __exit__(self, *exception_info):
        self.shutdown()
        self.server_close()


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        route = f"{self.command} {self.path}"
        body = self.rfile.read(int(self.headers.get("Content-Length", 0))).decode()
        bearer_token = self.headers.get("Authorization", "").removeprefix("Bearer ")
        self.server.requests.append(RecordedRequest(route, bearer_token, body))
        status, response_body = self.server.responses.get(route, (404, {}))
        self.send_response(status)
        self.end_headers()
        self.wfile.write(json.dumps(response_body).encode())

    def do_POST(self):
        self.do_GET()
