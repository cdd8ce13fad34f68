// GNUstep includes this header when blocks are on, and GCC's runtime has none.
