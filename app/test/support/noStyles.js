// Metro compiles the style sheet, and nothing is laid out under Jest.
