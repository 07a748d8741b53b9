// Loads the bundled airway model before each test file.
