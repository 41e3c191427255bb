from liasse.database.transaction import Transaction


def is_document_shared(transaction: Transaction, document_id: str) -> bool:
    """Whether an active share holds the document. No share can be created yet."""
    return False
