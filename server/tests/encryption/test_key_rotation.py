from dataclasses import replace

from dev.services import MASTER_KEY
from liasse.accounts.key_rotation import rewrap_data_keys
from liasse.encryption.keyring import Keyring
from tests.support.files import create_text_pdf

NEW_KEY = b"n" * 32


def test_documents_open_without_the_old_master_key_after_rotation(app, services, user):
    content = create_text_pdf()
    document = user.add_document(content)

    rewrap_data_keys(replace(services, keyring=Keyring({"dev": MASTER_KEY, "new": NEW_KEY}, "new")))

    app.state.services = replace(services, keyring=Keyring({"new": NEW_KEY}, "new"))
    assert user.get(f"/documents/{document['id']}/content").content == content
