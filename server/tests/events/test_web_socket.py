import pytest
from starlette.websockets import WebSocketDisconnect


def create_socket_url(user):
    return f"/events?ticket={user.post('/events/tickets').json()['ticket']}"


def test_change_sends_only_its_topic(client, user):
    with client.websocket_connect(create_socket_url(user)) as socket:
        user.patch("/account", json={"language": "fr"})

        assert socket.receive_json() == {"topic": "account"}


def test_another_users_change_is_not_sent(client, user, other_user):
    document = other_user.add_document()
    with client.websocket_connect(create_socket_url(user)) as socket:
        other_user.patch(f"/documents/{document['id']}", json={"title": "Lease"})
        user.patch("/account", json={"language": "fr"})

        assert socket.receive_json() == {"topic": "account"}


def test_ticket_opens_one_socket(client, user):
    url = create_socket_url(user)

    with client.websocket_connect(url), pytest.raises(WebSocketDisconnect):
        client.websocket_connect(url).__enter__()
