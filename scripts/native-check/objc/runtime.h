// Clang cannot read GCC's version of this header. GNUstep needs only these names.

#include <objc/objc.h>

typedef struct objc_ivar *Ivar;
typedef struct objc_method *Method;
