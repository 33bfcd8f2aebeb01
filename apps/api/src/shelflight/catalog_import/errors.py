class CatalogImportError(Exception):
    """An import cannot continue. The message names the cause for the operator."""
