import pytest
from starlette.websockets import WebSocketDisconnect

from tests.support.api_user import PASSWORD


def sign_out(user):
    user.post("/auth/logout", json={"refreshToken": user.tokens.refresh_token})


def delete_account(user):
    user.delete("/account", json={"password": PASSWORD})


def change_password_in_another_session(user):
    user.start_session()
    user.put("/account/password", json={"currentPassword": PASSWORD, "newPassword": PASSWORD * 2})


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


@pytest.mark.parametrize(
    "end_session", [sign_out, delete_account, change_password_in_another_session]
)
def test_socket_closes_when_its_session_ends(client, user, end_session):
    with client.websocket_connect(create_socket_url(user)) as socket:
        end_session(user)

        assert socket.receive()["type"] == "websocket.close"


def test_socket_stays_open_when_another_session_ends(client, user):
    with client.websocket_connect(create_socket_url(user)) as socket:
        user.start_session()
        sign_out(user)

        assert socket.receive_json() == {"topic": "account"}


def test_ticket_ends_with_its_session(client, user):
    url = create_socket_url(user)

    sign_out(user)

    with pytest.raises(WebSocketDisconnect):
        client.websocket_connect(url).__enter__()
