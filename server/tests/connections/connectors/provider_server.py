import json
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from urllib.parse import parse_qsl


@dataclass
class Answer:
    """`body` is bytes, or a value to send as JSON."""

    body: object = b""
    status: int = 200
    headers: dict = field(default_factory=dict)
    is_stalled: bool = False


@dataclass
class Request:
    path: str
    headers: Message
    body: bytes

    @property
    def form(self):
        return dict(parse_qsl(self.body.decode()))


class ProviderServer(ThreadingHTTPServer):
    """A loopback server that gives each path its answers in order, and repeats the last."""

    def __init__(self, ssl_context=None):
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        if ssl_context:
            self.socket = ssl_context.wrap_socket(self.socket, server_side=True)
        self.url = f"{'https' if ssl_context else 'http'}://127.0.0.1:{self.server_port}"
        self.answers_by_path = {}
        self.requests = []
        self.closing = Event()

    def __enter__(self):
        Thread(target=self.serve_forever, args=(0.01,)).start()
        return self

    def __exit__(self, *exception_info):
        self.closing.set()
        self.shutdown()
        self.server_close()

    def set_answers(self, path, *answers):
        """A value that is not an `Answer` is the body of a 200."""
        self.answers_by_path[path] = [
            answer if isinstance(answer, Answer) else Answer(answer) for answer in answers
        ]

    def list_requests(self, path):
        return [request for request in self.requests if request.path == path]


class _RequestHandler(BaseHTTPRequestHandler):
    def send_answer(self):
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        self.server.requests.append(Request(self.path, self.headers, request_body))
        answers = self.server.answers_by_path.get(self.path, [Answer(status=404)])
        answer = answers.pop(0) if len(answers) > 1 else answers[0]
        if answer.is_stalled:
            self.server.closing.wait()
            return
        body = answer.body if isinstance(answer.body, bytes) else json.dumps(answer.body).encode()
        self.send_response(answer.status)
        for name, value in {**answer.headers, "Content-Length": len(body)}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def do_GET(self):
        self.send_answer()

    def do_POST(self):
        self.send_answer()
