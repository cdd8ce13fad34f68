// GNUstep's Foundation, plus the calls of ours that it lacks.

#import <Foundation/Foundation.h>

// GCC's runtime spells these as casts, which cannot follow an @.
#undef YES
#undef NO
#define YES __objc_yes
#define NO __objc_no

@interface NSFileManager (MissingFromGNUstep)
- (id)ubiquityIdentityToken;
- (NSURL *)URLForUbiquityContainerIdentifier:(NSString *)container;
- (BOOL)startDownloadingUbiquitousItemAtURL:(NSURL *)file error:(NSError **)failure;
@end

@interface NSFileCoordinator (MissingFromGNUstep)
- (instancetype)initWithFilePresenter:(id)presenter;
@end

@interface NSThread (MissingFromGNUstep)
+ (void)detachNewThreadWithBlock:(void (^)(void))work;
@end
