// Jest loads this in place of a style sheet, which only Metro compiles.
